import { RootErrorBoundary, ScreenErrorBoundary } from '../src/features/shell/ErrorBoundaries';

export { RootLayout as default } from '../src/features/shell/RootLayout';
export const ErrorBoundary = RootErrorBoundary;
export const unstable_settings = { screenErrorBoundary: ScreenErrorBoundary };
