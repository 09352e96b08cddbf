import type { KeepAwakeService } from '../../src/services/keepAwake/types';

export interface FakeKeepAwake extends KeepAwakeService {
  /** The number of acquisitions that have not been released. */
  holderCount: number;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const fake: FakeKeepAwake = {
    holderCount: 0,
    acquire() {
      fake.holderCount += 1;
      return () => {
        fake.holderCount -= 1;
      };
    },
  };
  return fake;
}
