import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { showFailure } from '../../store/snackbarStore';
import { usePalette } from '../../theme/theme';

/** A refresh control that fetches every mounted query again. */
export function usePullToRefresh() {
  const palette = usePalette();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' }, { throwOnError: true }).catch(showFailure);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshQueries()}
      tintColor={palette.accentText}
      colors={[palette.accentText]}
      progressBackgroundColor={palette.surface}
    />
  );
}
