import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type BrowserContext, type Page } from '@playwright/test';
import { serveApp } from '../../bin/server';
import { launchOptions } from './chromium';

export interface DesktopOptions {
  /** The day that the app believes it is. */
  today: string;
  width: number;
  height: number;
  timeZone: string;
  colorScheme: 'light' | 'dark';
  /** Whether the service worker may install. */
  installable: boolean;
  /** The folder to serve, when it is not dist/. */
  root?: string;
}

export const USUAL_DESKTOP: DesktopOptions = {
  today: '2027-01-06',
  width: 1280,
  height: 800,
  timeZone: 'Africa/Lagos',
  colorScheme: 'light',
  installable: false,
};

// Only the date moves. A frozen clock would stop animations, and faked timers would spoil timings.
const shiftedClock = (byMs: number): string => `{
  const RealDate = Date;
  const now = () => RealDate.now() + ${byMs};
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, parts, subclass) => Reflect.construct(target, parts.length ? parts : [now()], subclass),
    get: (target, key) => (key === 'now' ? now : target[key]),
  });
}`;

/** One person's computer: the app's server, and a Chromium whose profile outlives a restart. */
export class Desktop {
  /** The app's tab. A restart replaces it. */
  page!: Page;
  /** Console errors and uncaught exceptions. A test that expects one removes it. */
  errors: string[] = [];
  readonly foreignRequests: string[] = [];

  private context: BrowserContext | undefined;
  private readonly profile = mkdtempSync(join(tmpdir(), 'taxbook-profile-'));
  private readonly startedAt = Date.now();

  private constructor(
    private options: DesktopOptions,
    private server: Awaited<ReturnType<typeof serveApp>>,
  ) {}

  /** Starts the server and a browser on a blank tab. */
  static async start(changes: Partial<DesktopOptions> = {}): Promise<Desktop> {
    const options = { ...USUAL_DESKTOP, ...changes };
    const desktop = new Desktop(
      options,
      await serveApp({ port: Number(process.env.E2E_PORT ?? 0), root: options.root }),
    );
    await desktop.launch().catch(async (error: unknown) => {
      await desktop.dispose();
      throw error;
    });
    return desktop;
  }

  get address(): string {
    return this.server.address;
  }

  async launch(changes: Partial<DesktopOptions> = {}): Promise<void> {
    this.options = { ...this.options, ...changes };
    const { today, width, height, timeZone, colorScheme, installable } = this.options;
    const context = await chromium.launchPersistentContext(this.profile, {
      ...launchOptions(),
      baseURL: this.address,
      viewport: { width, height },
      timezoneId: timeZone,
      locale: 'en-NG',
      colorScheme,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    this.context = context;
    await context.addInitScript(shiftedClock(Date.parse(`${today}T11:00:00Z`) - this.startedAt));
    if (!installable) await context.addInitScript('delete Navigator.prototype.serviceWorker');
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (/^(http|ws)/.test(url.protocol) && url.origin !== this.address) this.foreignRequests.push(url.href);
    });
    context.on('console', (message) => message.type() === 'error' && this.errors.push(message.text()));
    context.on('weberror', (event) => this.errors.push(event.error().stack ?? event.error().message));
    this.page = context.pages()[0] ?? (await context.newPage());
  }

  async quit(): Promise<void> {
    await this.context?.close();
    this.context = undefined;
  }

  /** Quits the browser if it is running, starts it again and opens the app. */
  async restart(changes: Partial<DesktopOptions> = {}): Promise<Page> {
    await this.quit();
    await this.launch(changes);
    await this.page.goto('/');
    return this.page;
  }

  /** This browser's own processes. */
  async processes(): Promise<{ id: number; type: string }[]> {
    const browser = this.context?.browser();
    if (!browser) return [];
    const session = await browser.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    await session.detach();
    return processInfo;
  }

  /** Ends the browser with no chance to finish anything, as a crash would. */
  async kill(): Promise<void> {
    const closed = this.context?.waitForEvent('close');
    for (const { id } of await this.processes()) {
      try {
        process.kill(id, 'SIGKILL');
      } catch (error) {
        // A child can go down with its parent before its own turn.
        if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
      }
    }
    await closed;
    this.context = undefined;
  }

  stopServer(): Promise<void> {
    return this.server.stop();
  }

  /** Serves another build at the same address, as an upgrade does. */
  async serve(root: string): Promise<void> {
    await this.server.stop();
    this.server = await serveApp({ port: this.server.port, root });
  }

  async dispose(): Promise<void> {
    await this.quit();
    await this.server.stop();
    rmSync(this.profile, { recursive: true, force: true, maxRetries: 5 });
  }
}
