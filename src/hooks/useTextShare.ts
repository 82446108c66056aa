import { useServices } from './useServices';

/** Returns the function that opens the system's share sheet with `text`. */
export function useTextShare(): (text: string) => void {
  const { shareService, crashReporter } = useServices();
  return (text) => void shareService.shareText(text).catch(crashReporter.reportError);
}
