import type { CDPSession, Page, Route } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import type { Account } from './Account';
import { PHONE, type Display } from './displays';
import { Touch } from './Touch';

async function fulfillFromNode(route: Route) {
  await route.fulfill({ response: await route.fetch() });
}

type Login = Pick<Account, 'email' | 'password'>;

/** One installation of the app: a browser profile with a touch screen. */
export class Device {
  readonly touch: Touch;
  private isOffline = false;

  private constructor(
    readonly page: Page,
    private readonly session: CDPSession,
    private readonly previewUrl: string,
  ) {
    this.touch = new Touch(page, session);
  }

  static async attach(page: Page, previewUrl: string): Promise<Device> {
    const session = await page.context().newCDPSession(page);
    // A live preview would otherwise reload the page in the middle of a test.
    await page.routeWebSocket(
      `${previewUrl.replace('http', 'ws')}/**`,
      () => {},
    );
    const device = new Device(page, session, previewUrl);
    await device.setDisplay(PHONE);
    return device;
  }

  /** Launches the app, or restarts it; `link` is the deep link that launches it. */
  async launch(link?: string) {
    const query = link ? `?${new URLSearchParams({ link })}` : '';
    await this.page.goto(`${this.previewUrl}/${query}`, { timeout: 90_000 });
    await this.page.waitForFunction(() => 'chalkline' in window);
    if (this.isOffline) {
      await this.reportNetworkState();
    }
  }

  /** Launches the app, signs in on Welcome, and waits for the club's tabs. */
  async launchSignedIn(account: Login) {
    await this.launch();
    await this.signIn(account);
    await this.page.getByRole('tab', { name: 'Library' }).waitFor();
  }

  /** Submits the sign-in form on Welcome. */
  async signIn({ email, password }: Login) {
    await this.page.getByLabel('Email', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.tapButton('Sign in');
  }

  /** Creates an account on Welcome, and completes onboarding with `sport`. */
  async signUp({ email, password }: Login, sport: string) {
    await this.page.getByRole('tab', { name: 'Create account' }).tap();
    await this.page.getByLabel('Email', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.tapButton('Create account');
    await this.page.getByLabel('Your name').fill('Sam Reyes');
    await this.page.getByLabel('Club name').fill('Harbour Town');
    await this.page.getByRole('radio', { name: sport }).tap();
    await this.tapButton('Start free trial');
  }

  async openTab(name: 'Home' | 'Library' | 'Plans' | 'Calendar' | 'Club') {
    await this.page.getByRole('tab', { name, exact: true }).tap();
  }

  /** A string must equal the button's whole accessible name. */
  async tapButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).tap();
  }

  /** Opens a deep link in the running app. */
  async openLink(link: string) {
    await this.page.evaluate(
      url => window.chalkline.links.receiveUrl(url),
      link,
    );
  }

  /** Cuts the network. Like an installed app, it can still restart and print. */
  async setOffline(isOffline: boolean) {
    const context = this.page.context();
    const pattern = `${this.previewUrl}/**`;
    if (isOffline) {
      await context.route(pattern, fulfillFromNode);
    } else {
      await context.unroute(pattern);
    }
    await context.setOffline(isOffline);
    this.isOffline = isOffline;
    await this.reportNetworkState();
  }

  /** After a navigation, Chromium blocks requests but reports that it is online. */
  private async reportNetworkState() {
    await this.session.send('Network.overrideNetworkState', {
      offline: this.isOffline,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  }

  async setDisplay({ viewport, insets }: Display) {
    await this.page.setViewportSize(viewport);
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  /** Answers the open picker: `2027-03-14` or `18:30`. */
  async pickDateTime(value: string) {
    const picker = this.page.getByTestId('date-time-picker');
    await picker.locator('input').fill(value);
    await picker.getByRole('button', { name: 'Confirm' }).tap();
  }

  getSharedItems() {
    return this.page.evaluate(() => window.chalkline.share.items);
  }

  getScheduledNotifications() {
    return this.page.evaluate(() => window.chalkline.notifications.scheduled);
  }

  /** Writes the PDF that the app made last to `filePath`. */
  async saveLastPdf(filePath: string) {
    const bytes = await this.page.evaluate(async () => {
      const response = await fetch(window.chalkline.pdf.files.at(-1)!.uri);
      return new Uint8Array(await response.arrayBuffer());
    });
    await writeFile(filePath, bytes);
  }
}
