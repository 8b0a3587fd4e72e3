import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/ui/use-theme';
import { SILHOUETTE_HEIGHT_CM, SILHOUETTE_WIDTH_CM } from '@/libs/wall/scene';

/** In centimetres, clockwise from the crown. The other two subpaths are the gaps under the arms. */
const OUTLINE = [
  'M23 0C28 0 31.2 3.8 31.2 9.2C31.2 10.2 31.1 11 31 11.8C32 12 31.6 16 30.2 16.4',
  'C29.7 18.6 28.7 20.3 27.7 21.4L27.9 25C29.5 27.5 35 28.6 38.8 30.4',
  'C42 31.9 43.1 35.5 43.6 40.5C44.2 47 45.3 55 45.6 62C45.8 69 45 77 44.3 84',
  'L43.7 84.3C44.4 88 44.3 91.5 43.2 94.5C42.3 96.8 40.2 97.4 39.9 96.2',
  'C39.7 95 40.4 93.8 40.2 92.2L39.3 92.4C39.4 99 38.3 108 37.2 117',
  'C36.6 122 37.1 128 36.7 135C36.3 144 35.3 153 35 161.5',
  'C35.6 164 39.8 166 40.4 168.2C40.7 169.5 39.6 170 38 170L28.6 170',
  'C27.2 170 26.9 169 27 167.5L27.4 161.5C26.9 152 26.3 143 26.2 135',
  'C26.1 129 26.4 124 26 119C25.3 110 24.1 101 23.1 93.5',
  'C22.1 101 21 110 20.2 119C19.7 124 20 129 19.8 135C19.6 143 19.1 152 18.8 161.5',
  'L19.2 167.5C19.3 169 19 170 17.6 170L8.8 170C7.2 170 6.2 169.5 6.5 168.2',
  'C7.1 166 10.7 164 11.2 161.5C10.7 153 9.7 144 9.3 135C9 128 9.5 122 8.9 117',
  'C7.8 108 6.6 99 6.7 92.4L5.8 92.2C5.6 93.8 6.3 95 6.1 96.2',
  'C5.8 97.4 3.7 96.8 2.8 94.5C1.7 91.5 1.6 88 2.3 84.3L1.7 84',
  'C1 77 .2 69 .4 62C.7 55 1.8 47 2.4 40.5C2.9 35.5 4 31.9 7.2 30.4',
  'C11 28.6 16.5 27.5 18.1 25L18.3 21.4C17.3 20.3 16.3 18.6 15.8 16.4',
  'C14.4 16 14 12 15 11.8C14.9 11 14.8 10.2 14.8 9.2C14.8 3.8 18 0 23 0Z',
  'M37 48C36.6 55 35.7 60 35.9 65C36.2 72 38.2 78 38.9 85L39.6 84C39.4 77 38.4 70 38.2 63Z',
  'M9 48C9.4 55 10.3 60 10.1 65C9.8 72 7.8 78 7.1 85L6.4 84C6.6 77 7.6 70 7.8 63Z',
].join('');

/** A standing person that fills its parent. `isOutlined` lets a work behind it show through. */
export function Silhouette({ isOutlined = false }: { isOutlined?: boolean }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SILHOUETTE_WIDTH_CM} ${SILHOUETTE_HEIGHT_CM}`}>
      {isOutlined && (
        <Path
          d={OUTLINE}
          fillRule="evenodd"
          fill={colors.wall}
          fillOpacity={0.25}
          stroke={colors.wall}
          strokeWidth={1.7}
          strokeOpacity={0.9}
        />
      )}
      <Path
        d={OUTLINE}
        fillRule="evenodd"
        fill={colors.onWall}
        fillOpacity={isOutlined ? 0.08 : 0.88}
        stroke={isOutlined ? colors.onWall : 'none'}
        strokeWidth={0.45}
      />
    </Svg>
  );
}
