import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { getServices } from '../../services/registry';
import { showFailure, showSuccess } from '../../store/snackbarStore';
import { FigureRow } from '../reports/FigureRow';
import type { FigureGroup, PortalFigure } from './portalFigures';

function copyFigure({ value }: PortalFigure): void {
  getServices()
    .copyText(value)
    .then(() => showSuccess(`Copied ${value}`), showFailure);
}

export function CopyableFigureRow({ figure }: { figure: PortalFigure }) {
  const { code, title, text, isTotal } = figure;
  const codeLabel = code && (
    <AppText variant="caption" tone="muted" style={styles.code}>
      {code}
    </AppText>
  );
  return (
    <FigureRow
      title={title}
      value={text}
      variant={isTotal ? 'total' : 'line'}
      leading={codeLabel}
      action={{ icon: 'copy-outline', label: 'Copy' }}
      onPress={() => copyFigure(figure)}
    />
  );
}

export function CopyableFigures({ groups }: { groups: readonly FigureGroup[] }) {
  return groups
    .filter(({ figures }) => figures.length > 0)
    .map(({ title, figures }, index) => (
      <Section key={title} title={title}>
        {index === 0 && (
          <AppText variant="secondary" tone="secondary">
            Tap a figure to copy it as a plain number for the Funding & Tenders Portal.
          </AppText>
        )}
        <ListCard>
          {figures.map((figure) => (
            <CopyableFigureRow key={figure.key} figure={figure} />
          ))}
        </ListCard>
      </Section>
    ));
}

const styles = StyleSheet.create({
  code: { minWidth: 22 },
});
