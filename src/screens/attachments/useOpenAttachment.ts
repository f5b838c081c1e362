import { useNavigation } from '@react-navigation/native';
import type { AttachedFile } from '../../lib/attachedFile';

export function useOpenAttachment(file: AttachedFile): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('AttachmentViewer', { ...file, sizeBytes: `${file.sizeBytes}` });
}
