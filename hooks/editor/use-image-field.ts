import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useShowToast } from '@/hooks/ui/use-overlays';
import { useAppServices } from '@/hooks/use-app-services';
import type { CropRect, LocalImage } from '@/libs/adapters/editor';
import { ApiError } from '@/libs/api/api-error';
import { doAspectRatiosMatch, roundCrop } from '@/libs/editor/crop';
import { runWithIdleTimeout } from '@/libs/editor/idle-timeout';
import { strings } from '@/libs/i18n/strings';
import { getImageMimeType } from '@/libs/images/image-uri';

import { useImageUpload } from './use-image-upload';

const texts = strings.editorExhibition.image;

interface Selection {
  /** As picked or downloaded, so that it can be cropped again. */
  original: LocalImage;
  exported: LocalImage;
}

export type ImageFieldState = ReturnType<typeof useImageField>;

/** An image in a form: picked, cropped to the work's aspect ratio if it has one, and uploaded. */
export function useImageField(savedImageUrl: string | null) {
  const { editor, apiUrl } = useAppServices().adapters;
  const showToast = useShowToast();
  const upload = useImageUpload();
  const [change, setChange] = useState<Selection | 'removed' | null>(null);
  const [imageToCrop, setImageToCrop] = useState<LocalImage | null>(null);
  const [isPreparing, setIsPreparing] = useState(false);
  // State would lag behind a second tap in the same frame, and Android rejects a second picker.
  const isLocked = useRef(false);
  const selection = change === 'removed' ? null : change;

  async function prepareImage(runSteps: () => Promise<void>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsPreparing(true);
    await runSteps().catch((error: unknown) =>
      showToast(error instanceof ApiError ? texts.downloadFailed : texts.unreadable),
    );
    isLocked.current = false;
    setIsPreparing(false);
  }

  async function selectImage(original: LocalImage, crop: CropRect): Promise<void> {
    const exported = await editor.exportImage(original, roundCrop(crop, original));
    setChange({ original, exported });
    void upload.startUpload(exported);
  }

  async function pickAndCrop(aspectRatio: number | null): Promise<void> {
    Keyboard.dismiss();
    const isCroppedByPicker = aspectRatio !== null && editor.canCropInPicker(aspectRatio);
    const image = await editor.pickImage(isCroppedByPicker ? aspectRatio : null);
    if (!image) return;
    const { width, height } = image;
    if (aspectRatio && !doAspectRatiosMatch(width / height, aspectRatio)) setImageToCrop(image);
    else await selectImage(image, { originX: 0, originY: 0, width, height });
  }

  async function loadImageToCrop(): Promise<void> {
    Keyboard.dismiss();
    if (selection) return setImageToCrop(selection.original);
    if (!savedImageUrl) return;
    const file = { url: apiUrl + savedImageUrl, mimeType: getImageMimeType(savedImageUrl) };
    setImageToCrop(
      await runWithIdleTimeout((signal, onProgress) =>
        editor.downloadImage({ ...file, signal, onProgress }),
      ),
    );
  }

  function replaceChange(next: 'removed' | null): void {
    upload.cancelUpload();
    setChange(next);
  }

  return {
    localImage: selection?.exported ?? null,
    savedImageUrl: change ? null : savedImageUrl,
    hasChanged: change !== null,
    isPreparing,
    imageToCrop,
    uploadStatus: upload.status,
    pickImage: (aspectRatio: number | null) => void prepareImage(() => pickAndCrop(aspectRatio)),
    openCrop: () => void prepareImage(loadImageToCrop),
    closeCrop: () => setImageToCrop(null),
    applyCrop(image: LocalImage, crop: CropRect) {
      setImageToCrop(null);
      void prepareImage(() => selectImage(image, crop));
    },
    retryUpload: () => void (selection && upload.startUpload(selection.exported)),
    removeImage: () => replaceChange(savedImageUrl ? 'removed' : null),
    /** Call it once the record holds the new image. */
    clearChange: () => replaceChange(null),
    /** The URL to save: null to remove the image, undefined to keep it. Rejects if the upload fails. */
    async resolveImageUrl(): Promise<string | null | undefined> {
      if (selection) return upload.waitForUpload(selection.exported);
      return change ? null : undefined;
    },
  };
}
