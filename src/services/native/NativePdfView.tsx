import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../fileTypes';

export function NativePdfView({ uri, onError }: PdfViewProps) {
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.pdf} />;
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
