import { useAppNavigation } from '../core/use-app-navigation';

export function useReportNavigation() {
  const navigation = useAppNavigation();

  /** Opens a single report, or FindMe's list for several. */
  return function openReports(reports: { id: string }[]): void {
    if (reports.length > 1) navigation.navigate('LostDogs');
    else navigation.navigate('LostReport', { reportId: reports[0].id });
  };
}
