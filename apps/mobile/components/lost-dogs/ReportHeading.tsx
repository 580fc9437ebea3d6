import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { formatReportSummary } from '../../lib/lost-dogs/report-text';
import type { Synced } from '../../lib/offline/pending-changes';
import { spacing } from '../../theme/tokens';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { ReportStatusTag } from './ReportStatusTag';

interface ReportHeadingProps {
  report: Synced<LostReport>;
  portrait: ReactNode;
  /** Rendered under the summary. */
  children?: ReactNode;
}

export function ReportHeading({ report, portrait, children }: ReportHeadingProps) {
  const now = useNow();

  return (
    <View style={styles.heading}>
      {portrait}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="title" style={styles.name}>
            {report.dog.name}
          </AppText>
          <ReportStatusTag status={report.status} />
        </View>
        <AppText variant="caption">{formatReportSummary(report, now)}</AppText>
        {children}
        <WriteStatusLabel status={report.writeStatus} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start' },
  titleLine: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
