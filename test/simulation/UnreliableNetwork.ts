import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import type { Random } from '../../dev/createRandom';

const FAULT_PROBABILITY = 0.06;
const INTERLEAVING_PROBABILITY = 0.25;

/** Loses requests and responses, delays writes, and expires access tokens. */
export class UnreliableNetwork {
  isReliable = true;
  faultCount = 0;
  private readonly delayedWrites: InternalAxiosRequestConfig[] = [];

  /** @param interleave Runs another action while a response is on its way. */
  constructor(
    private readonly transport: AxiosAdapter,
    private readonly random: Random,
    private readonly interleave: () => Promise<void>,
  ) {}

  readonly adapter: AxiosAdapter = async config => {
    if (this.isFaultDue()) {
      throw new Error('lost request');
    }
    if (config.method === 'put' && this.isFaultDue()) {
      this.delayedWrites.push(config);
      throw new Error('delayed request');
    }
    if (!config.isAnonymous && !config.isRetry && this.isFaultDue()) {
      const data = { code: 'unauthorized', message: 'expired access token' };
      return { status: 401, statusText: '', data, headers: {}, config };
    }
    const response = await this.transport(config);
    if (!this.isReliable && this.random.getBoolean(INTERLEAVING_PROBABILITY)) {
      await this.interleave();
    }
    if (this.isFaultDue()) {
      throw new Error('lost response');
    }
    return response;
  };

  /** Delivers the writes whose senders have already given up on them. */
  async deliverDelayedWrites(): Promise<void> {
    for (const config of this.delayedWrites.splice(0)) {
      await this.transport(config);
    }
  }

  private isFaultDue(): boolean {
    const isDue = !this.isReliable && this.random.getBoolean(FAULT_PROBABILITY);
    this.faultCount += isDue ? 1 : 0;
    return isDue;
  }
}
