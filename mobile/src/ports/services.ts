import type { BillingService } from './billing';
import type { Calendar } from './calendar';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { PushService } from './push';
import type { TokenStore } from './tokenStore';

/** Everything outside the app, handed in by its entry point. */
export interface Services {
  /** With no trailing slash. */
  apiUrl: string;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  calendar: Calendar;
  push: PushService;
  /** Without one, no screen offers a card. */
  billing?: BillingService;
}
