import { TestEnvironment } from 'jest-environment-node';
import { startTestApiServer } from '../../dev/scripts/apiServer';
import type { RunningServer } from '../../dev/scripts/processes';

/** Gives each test file its own Go server, at process.env.TEST_SERVER_URL. */
export default class ApiServerEnvironment extends TestEnvironment {
  private server?: RunningServer;

  async setup() {
    await super.setup();
    this.server = await startTestApiServer(`jest${process.env.JEST_WORKER_ID}`);
    this.global.process.env.TEST_SERVER_URL = this.server.url;
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
}
