import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useWorkForm, type WorkFormOptions } from '@/hooks/editor/use-work-form';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { useUnsavedChangesGuard } from '@/hooks/ui/use-unsaved-changes-guard';
import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { EditorWork } from '@/libs/editor/types';
import { getWorkAspectRatio } from '@/libs/editor/work-form';
import { strings } from '@/libs/i18n/strings';

import { DeleteButton } from '../DeleteButton';
import { FormError } from '../form/FormError';
import { FormRow } from '../form/FormRow';
import { CropScreen } from '../image/CropScreen';
import { WorkFields } from './WorkFields';

const texts = strings.editorExhibition.work;

interface WorkFormProps extends WorkFormOptions {
  /** Adds a button that saves and then calls `onSaved` instead of going back. */
  continuation?: { label: string; onSaved: (saved: EditorWork) => void };
}

export function WorkForm({ continuation, ...options }: WorkFormProps) {
  const { exhibition, work } = options;
  const { api } = useAppServices();
  const goBack = useGoBack();
  const { form, image, save, hasChanges, isSubmitting } = useWorkForm(options);
  const navigateUnguarded = useUnsavedChangesGuard(hasChanges);
  const aspectRatio = useWatch({ control: form.control, compute: getWorkAspectRatio });

  return (
    <Screen>
      <View collapsable={false} aria-hidden={image.imageToCrop !== null} style={styles.form}>
        <ScreenHeader
          title={work ? texts.editHeading : texts.newHeading}
          subtitle={exhibition.title}
        />
        <ScrollBody>
          <WorkFields {...options} form={form} image={image} aspectRatio={aspectRatio} />
          {work && (
            <DeleteButton
              label={texts.remove.action}
              title={texts.remove.title(work.title)}
              message={texts.remove.message}
              sendRequest={() =>
                unwrapResponse(api.DELETE('/works/{id}', { params: { path: { id: work.id } } }))
              }
              onDeleted={() => navigateUnguarded(goBack)}
            />
          )}
        </ScrollBody>
        <ActionBar>
          <FormError control={form.control} />
          <FormRow>
            {continuation && (
              <Button
                size="large"
                label={continuation.label}
                disabled={isSubmitting || image.isPreparing}
                onPress={() =>
                  save((saved) => navigateUnguarded(() => continuation.onSaved(saved)))
                }
              />
            )}
            <Button
              variant="primary"
              size="large"
              label={texts.save}
              loading={isSubmitting || image.isPreparing}
              onPress={() => save(() => navigateUnguarded(goBack))}
            />
          </FormRow>
        </ActionBar>
      </View>
      {image.imageToCrop && aspectRatio !== null && (
        <CropScreen
          image={image.imageToCrop}
          aspectRatio={aspectRatio}
          onCrop={image.applyCrop}
          onCancel={image.closeCrop}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { flex: 1 } });
