import { formatCount } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import type { Schema } from '../../lib/apiContract';
import { ImportSummary } from './ImportSummary';
import { countChanges } from './importTexts';
import type { ImportDefinition } from './stepProps';

type Props = ImportDefinition & {
  result: Schema<'ImportResult'>;
  onRestart(): void;
};

export function ResultStep({ texts, subtitle, result, onRestart }: Props) {
  const navigation = useNavigation();
  const changeCount = countChanges(result);
  const footer = (
    <ScreenFooter>
      <AppButton label="Import more" variant="outline" onPress={onRestart} />
      <AppButton label="Done" onPress={() => navigation.goBack()} />
    </ScreenFooter>
  );

  return (
    <Screen header={<ScreenHeader title={texts.title} subtitle={subtitle} />} footer={footer}>
      <ScreenScrollView>
        {/* Unwrapped, it would fill the screen and push the summary to the bottom. */}
        <View>
          <EmptyState
            icon="checkmark-circle"
            tone="success"
            title={
              changeCount > 0
                ? `${formatCount(changeCount, texts.unit)} imported`
                : 'Already imported'
            }
            message={texts.nextStep}
          />
        </View>
        <ImportSummary result={result} unit={texts.unit} />
      </ScreenScrollView>
    </Screen>
  );
}
