import { RouteErrorBoundary } from '../src/screens/shell/RouteErrorBoundary';

export { RootLayout as default } from '../src/screens/shell/RootLayout';

export const ErrorBoundary = RouteErrorBoundary;

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: RouteErrorBoundary };
