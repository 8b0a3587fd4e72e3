import { Button } from '@/components/ui/Button';
import type {
  CropRect,
  DatePickerProps,
  DownloadRequest,
  LocalImage,
} from '@/libs/adapters/editor';
import type { EditorExhibition, EditorWall, EditorWork } from '@/libs/editor/types';

import type { ApiHandlers } from './fake-api';
import { buildExhibition, EXHIBITION_ID } from './fixtures';
import { renderListings } from './render-listings';

export const PICKED_DATE = '2099-03-01';
export const UPLOADED_IMAGE_URL = '/media/uploaded.jpg';

export function buildEditorWork(overrides: Partial<EditorWork> = {}): EditorWork {
  return {
    id: 'work-1',
    wallId: 'wall-1',
    exhibitionId: EXHIBITION_ID,
    artist: 'Aino Virta',
    title: 'Square Dance',
    year: 2025,
    medium: 'Oil on linen',
    displayType: 'wall',
    widthCm: 100,
    heightCm: 100,
    xCm: 100,
    yCm: 100,
    imageUrl: '/media/square.jpg',
    imageAspectRatio: 1,
    imageColor: '#804020',
    missingDimensions: false,
    missingImage: false,
    ...overrides,
  };
}

export function buildEditorWall(works: EditorWork[], order = 0): EditorWall {
  const id = `wall-${order + 1}`;
  return { id, exhibitionId: EXHIBITION_ID, order, widthCm: 600, heightCm: 300, works };
}

export function buildEditorExhibition(overrides: Partial<EditorExhibition> = {}): EditorExhibition {
  return { ...buildExhibition({ status: 'draft' }), phase: 'draft', walls: [], ...overrides };
}

export function buildLocalImage(width: number, height: number): LocalImage {
  return { uri: 'file:///photo.jpg', mimeType: 'image/jpeg', width, height };
}

function FakeDatePicker({ onChange, onClose }: DatePickerProps) {
  function pickDate() {
    onChange(PICKED_DATE);
    onClose();
  }
  return <Button label="Pick date" onPress={pickDate} />;
}

/** Crops in the picker only for squares, as on iOS. */
function createFakeEditorAdapters() {
  return {
    canCropInPicker: (aspectRatio: number) => aspectRatio === 1,
    pickImage: jest.fn(async () => buildLocalImage(2000, 1000)),
    downloadImage: jest.fn(async (_request: DownloadRequest) => buildLocalImage(1000, 1000)),
    exportImage: jest.fn(async (_image: LocalImage, crop: CropRect) =>
      buildLocalImage(crop.width, crop.height),
    ),
    pickDocument: jest.fn(),
    uploadFile: jest.fn(async () => ({
      status: 201,
      body: JSON.stringify({ imageUrl: UPLOADED_IMAGE_URL }),
    })),
    DatePicker: FakeDatePicker,
  };
}

interface EditorOptions {
  exhibition?: EditorExhibition;
  api?: ApiHandlers;
}

/** Renders the app at `url` for the editor of one venue that has one exhibition. */
export async function renderAsEditor(url: string, options: EditorOptions = {}) {
  const { exhibition = buildEditorExhibition() } = options;
  const editor = createFakeEditorAdapters();
  const works = exhibition.walls.flatMap((wall) => wall.works);
  const app = await renderListings(url, {
    adapters: { editor },
    api: {
      'GET /fairs': { fairs: [] },
      [`GET /editor/exhibitions/${EXHIBITION_ID}`]: exhibition,
      ...Object.fromEntries(works.map((work) => [`GET /editor/works/${work.id}`, work])),
      ...options.api,
    },
  });
  return { ...app, editor };
}
