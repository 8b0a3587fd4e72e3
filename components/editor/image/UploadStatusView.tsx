import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { UploadStatus } from '@/hooks/editor/use-image-upload';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { getEditorErrorMessage } from '@/libs/editor/form-errors';
import { strings } from '@/libs/i18n/strings';

const texts = strings.editorExhibition.image;

interface UploadStatusViewProps {
  status: UploadStatus;
  onRetry: () => void;
}

export function UploadStatusView({ status, onRetry }: UploadStatusViewProps) {
  const styles = useStyles();
  if (status.phase === 'failed') {
    return (
      <Notice
        tone="error"
        title={texts.uploadFailed}
        message={getEditorErrorMessage(status.error, texts.errors)}
        actions={[{ label: strings.common.retry, onPress: onRetry }]}
      />
    );
  }

  const isUploaded = status.phase === 'uploaded';
  const percent = isUploaded ? 100 : Math.round(status.fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={texts.uploadProgress}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.fill, isUploaded && styles.complete, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption" bold color={isUploaded ? 'success' : 'textSecondary'}>
        {isUploaded ? texts.uploaded : texts.uploading(percent)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, height: spacing.xxs, backgroundColor: colors.outline },
  fill: { height: spacing.xxs, backgroundColor: colors.accent },
  complete: { backgroundColor: colors.success },
}));
