import type { Dog } from '@crosspaws/domain/dogs/dog';
import type { Point } from '@crosspaws/domain/geo/point';
import { LOST_DOG_RADIUS_M, type LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DogChoiceField } from '../../components/dogs/DogChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { NewDogFields } from '../../components/lost-dogs/NewDogFields';
import { ReportFields } from '../../components/lost-dogs/ReportFields';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useMyDogs } from '../../hooks/dogs/use-dogs';
import { useLostReport, useOwnLostReports } from '../../hooks/lost-dogs/use-lost-report';
import { useNewReportViewModel } from '../../hooks/lost-dogs/use-new-report-view-model';
import { useReportEditorViewModel } from '../../hooks/lost-dogs/use-report-editor-view-model';
import { formatLength } from '../../lib/i18n/format';
import type { ScreenProps } from '../../navigation/route-params';
import { spacing } from '../../theme/tokens';

interface NewReportFormProps {
  dogs: Dog[];
  defaultDogId: string | undefined;
  defaultPoint: Point | undefined;
}

function NewReportForm({ dogs, defaultDogId, defaultPoint }: NewReportFormProps) {
  const { t } = useTranslation('lost-dogs');
  const { form, control, submitForm, isNewDog, setIsNewDog } = useNewReportViewModel(
    dogs,
    defaultDogId,
    defaultPoint,
  );

  return (
    <FormScreen
      title={t('editor.newTitle')}
      submitLabel={t('editor.submit')}
      control={control}
      onSubmit={submitForm}
    >
      <Notice
        tone="blue"
        icon="bullhorn"
        title={t('editor.intro', { distance: formatLength(LOST_DOG_RADIUS_M) })}
      />
      {isNewDog && dogs.length > 0 && (
        <Button
          variant="plain"
          size="small"
          label={t('editor.chooseDog')}
          onPress={() => setIsNewDog(false)}
        />
      )}
      {isNewDog ? (
        <NewDogFields control={control} />
      ) : (
        <View style={styles.dogChoice}>
          <DogChoiceField control={control} name="dogId" label={t('editor.dog')} dogs={dogs} />
          <View style={styles.addDog}>
            <Button
              variant="secondary"
              size="small"
              icon="plus"
              label={t('editor.addDog')}
              onPress={() => setIsNewDog(true)}
            />
          </View>
        </View>
      )}
      <FormProvider {...form}>
        <ReportFields />
      </FormProvider>
    </FormScreen>
  );
}

interface ReportEditorProps {
  report: LostReport;
}

function ReportEditor({ report }: ReportEditorProps) {
  const { t } = useTranslation('lost-dogs');
  const { form, control, submitForm } = useReportEditorViewModel(report);

  return (
    <FormScreen title={t('editor.editTitle')} control={control} onSubmit={submitForm}>
      <FormProvider {...form}>
        <ReportFields />
      </FormProvider>
    </FormScreen>
  );
}

export function LostReportEditorScreen({ route }: ScreenProps<'LostReportEditor'>) {
  const { t } = useTranslation('lost-dogs');
  const { reportId, dogId, lastSeenPoint } = route.params;
  const liveReport = useLostReport(reportId);
  const myDogs = useMyDogs();
  const ownReports = useOwnLostReports();
  const loadingList = [myDogs, ownReports].find(({ status }) => status === 'loading');
  const openReports = ownReports.items.filter(({ status }) => status === 'missing');
  const missingDogIds = openReports.map(({ dog }) => dog.id);
  const firstUnreportedDog = myDogs.items.find(({ id }) => !missingDogIds.includes(id));

  if (reportId) {
    return (
      <EditorLoader title={t('editor.editTitle')} source={liveReport}>
        {(report) => <ReportEditor report={report} />}
      </EditorLoader>
    );
  }
  if (loadingList) return <LoadStateScreen title={t('editor.newTitle')} state={loadingList} />;
  return (
    <NewReportForm
      dogs={myDogs.items}
      defaultDogId={dogId ?? firstUnreportedDog?.id}
      defaultPoint={lastSeenPoint}
    />
  );
}

const styles = StyleSheet.create({
  dogChoice: { gap: spacing.xs },
  addDog: { alignItems: 'flex-start' },
});
