import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AndroidDatePicker, IosDatePicker } from '@/adapters/native/date-picker';
import { nativeEditorAdapters as adapters } from '@/adapters/native/editor';

const mockUpload = jest.fn();
const mockSave = jest.fn(async () => ({ uri: 'file:///saved', width: 2000, height: 1000 }));
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => ({ saveAsync: mockSave, release: jest.fn() }),
  release: jest.fn(),
};

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => ({
  File: Object.assign(
    jest.fn(() => ({ upload: mockUpload })),
    { downloadFileAsync: jest.fn(async () => ({ uri: 'file:///cache/work.png' })) },
  ),
  Paths: { cache: 'file:///cache' },
  UploadType: { MULTIPART: 1 },
}));
jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const IMAGE = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg', width: 3000, height: 4000 };

function mockPickedImage(mimeType: string) {
  const assets = [{ ...IMAGE, mimeType }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => jest.clearAllMocks());

describe('images', () => {
  it.each([
    ['ios', 2, false],
    ['ios', 1, true],
    ['android', 2, true],
  ] as const)('on %s at ratio %d, canCropInPicker is %s', (platform, aspectRatio, expected) => {
    const replacement = jest.replaceProperty(Platform, 'OS', platform);
    const canCrop = adapters.canCropInPicker(aspectRatio);
    replacement.restore();

    expect(canCrop).toBe(expected);
  });

  it('keeps the picker from cropping when no ratio is given', async () => {
    mockPickedImage('image/jpeg');

    await adapters.pickImage(null);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: 'images' });
  });

  it('passes the crop ratio as integers', async () => {
    mockPickedImage('image/jpeg');

    await adapters.pickImage(54.5 / 104);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsEditing: true, aspect: [5241, 10_000] }),
    );
  });

  it.each([
    ['image/heic', 'jpeg'],
    ['image/png', 'png'],
  ])('saves %s as %s', async (mimeType, format) => {
    mockPickedImage(mimeType);

    expect(await adapters.pickImage(null)).toMatchObject({ mimeType: `image/${format}` });
    expect(mockSave).toHaveBeenCalledWith(expect.objectContaining({ format }));
  });

  it('bounds the size at which a photo is decoded', async () => {
    mockPickedImage('image/jpeg');

    await adapters.pickImage(null);

    const bounds = { maxWidth: 4096, maxHeight: 4096 };
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(IMAGE.uri, bounds);
  });

  it('resolves to null when the picker is cancelled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await adapters.pickImage(null)).toBeNull();
  });

  it('decodes a stored image from a local copy, which replaces an earlier one', async () => {
    const url = 'http://localhost/media/work.png';
    const transfer = { signal: new AbortController().signal, onProgress: jest.fn() };

    await adapters.downloadImage({ url, mimeType: 'image/png', ...transfer });

    expect(File.downloadFileAsync).toHaveBeenCalledWith(url, 'file:///cache', {
      idempotent: true,
      ...transfer,
    });
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
      'file:///cache/work.png',
      expect.anything(),
    );
  });

  it('scales a large crop down by its long side only, which keeps the ratio', async () => {
    const crop = { originX: 0, originY: 0, width: 2000, height: 4000 };

    await adapters.exportImage(IMAGE, crop);

    expect(mockContext.crop).toHaveBeenCalledWith(crop);
    expect(mockContext.resize).toHaveBeenCalledWith({ height: 2560 });
  });

  it('does not enlarge a small crop', async () => {
    await adapters.exportImage(IMAGE, { originX: 0, originY: 0, width: 800, height: 400 });

    expect(mockContext.resize).not.toHaveBeenCalled();
  });
});

describe('files', () => {
  it('gives a document without a MIME type a generic one', async () => {
    const assets = [{ uri: 'file:///list.csv', name: 'list.csv', size: 90, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    expect(await adapters.pickDocument()).toEqual({
      uri: 'file:///list.csv',
      name: 'list.csv',
      mimeType: 'application/octet-stream',
      byteCount: 90,
    });
  });

  it('uploads the multipart field "file" and reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    const { signal } = new AbortController();
    const url = 'http://localhost/media';

    await adapters.uploadFile({ url, file: IMAGE, headers: {}, signal, onProgress });
    const [, options] = mockUpload.mock.calls[0];
    options.onProgress({ bytesSent: 250, totalBytes: 1000 });

    expect(options).toMatchObject({ uploadType: 1, fieldName: 'file', signal });
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});

describe('dates', () => {
  const props = { label: 'Opens', value: '2027-03-01', onChange: jest.fn(), onClose: jest.fn() };
  const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

  it('opens the Android dialog once, on the local day of the value', async () => {
    await render(<AndroidDatePicker {...props} />);
    await screen.rerender(<AndroidDatePicker {...props} onClose={jest.fn()} />);

    expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
      [{ value: new Date(2027, 2, 1, 12) }],
    ]);
  });

  it('reports the local day that the Android dialog returns, and closes', async () => {
    await render(<AndroidDatePicker {...props} />);

    const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall ?? [];
    options?.onValueChange?.(event, new Date(2027, 3, 30, 23, 59));

    expect(props.onChange).toHaveBeenCalledWith('2027-04-30');
    expect(props.onClose).toHaveBeenCalled();
  });

  it('keeps the iOS calendar open while the date changes', async () => {
    await render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <IosDatePicker {...props} />
      </SafeAreaInsetsContext>,
    );

    await fireEvent(screen.getByTestId('calendar'), 'valueChange', event, new Date(2027, 4, 2));

    expect(props.onChange).toHaveBeenCalledWith('2027-05-02');
    expect(props.onClose).not.toHaveBeenCalled();
  });
});
