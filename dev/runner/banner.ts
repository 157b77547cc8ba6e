import { MAYA } from '../demo/players';
import { DEFAULT_DATABASE_URL, type DevSettings } from './settings';

export function formatBanner(settings: DevSettings, clockOffsetMinutes: number): string {
  const { app, api, page, isLan, databaseUrl } = settings;
  // A custom DATABASE_URL can contain a password, so only the default is printed.
  const envPrefix = databaseUrl === DEFAULT_DATABASE_URL ? `DATABASE_URL=${databaseUrl} ` : '';
  const lines = [
    'Splitstep is running. Ctrl-C stops it.',
    '',
    `  App         ${app.url}  (the first load builds the bundle)`,
    `  Demo login  ${MAYA.email}  (its code appears here and on the dev page)`,
    `  Dev page    ${page.url}  (codes, mail, card declines, the clock)`,
    `  API         ${api.url}`,
    `  Desk work   ${envPrefix}npm run club -- day demo-harbor`,
    isLan
      ? `  Phone       ${app.url.replace('http', 'exp')}  (anyone on this network can read the codes)`
      : '  Phone       npm run dev -- --lan',
  ];
  if (clockOffsetMinutes > 0) lines.push(`  Clock       ${clockOffsetMinutes} minutes ahead`);
  return `\n${lines.join('\n')}\n`;
}
