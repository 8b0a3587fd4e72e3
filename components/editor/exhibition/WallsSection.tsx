import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { useDeleteWall } from '@/hooks/editor/use-delete-wall';
import type { ExhibitionFormState } from '@/hooks/editor/use-exhibition-form';
import type { EditorExhibition, EditorWall } from '@/libs/editor/types';
import { getWorkFlags } from '@/libs/editor/work-flags';
import { strings } from '@/libs/i18n/strings';

import { EvenLayoutButton } from '../layout/EvenLayoutButton';
import { NoWallsCard, WallCard } from './WallCard';
import { WallFormModal } from './WallFormModal';
import { WallHeading } from './WallHeading';
import { WallTabs } from './WallTabs';
import { WorkFinder } from './WorkFinder';

const texts = strings.editorExhibition.walls;
const NO_WALLS: EditorWall[] = [];

interface WallsSectionProps extends Pick<ExhibitionFormState, 'runWhenCreated'> {
  exhibitionId: string;
  exhibition: EditorExhibition | undefined;
}

/** Shows one wall at a time, so the form is as short with 1,000 works as with 10. */
export function WallsSection({ exhibitionId, exhibition, runWhenCreated }: WallsSectionProps) {
  const router = useRouter();
  const deleteWall = useDeleteWall();
  const [selectedWallId, setSelectedWallId] = useState<string>();
  const [wallForm, setWallForm] = useState<{ wall?: EditorWall } | null>(null);
  const walls = exhibition?.walls ?? NO_WALLS;
  const flags = useMemo(() => getWorkFlags(walls), [walls]);
  const wall = walls.find(({ id }) => id === selectedWallId) ?? walls[0];
  const path = `/editor/exhibitions/${exhibitionId}`;

  function addWork() {
    const params = { exhibitionId, ...(wall && { wallId: wall.id }) };
    runWhenCreated(() => router.navigate({ pathname: '/editor/works/new', params }));
  }

  function openWork(workId: string) {
    router.navigate(`/editor/works/${workId}`);
  }

  return (
    <View style={styles.section}>
      {walls.length > 1 && (
        <WallTabs walls={walls} flags={flags} selectedId={wall?.id} onSelect={setSelectedWallId} />
      )}
      {wall ? (
        <>
          <WallHeading wall={wall} onEdit={() => setWallForm({ wall })} />
          <WallCard
            wall={wall}
            flags={flags}
            onEditLayout={() => router.navigate(`${path}/wall-layout?wallId=${wall.id}`)}
            onWorkPress={openWork}
          />
        </>
      ) : (
        <>
          <SectionLabel>{texts.heading}</SectionLabel>
          <NoWallsCard />
        </>
      )}
      <ButtonRow>
        <Button size="small" icon="add" label={texts.addWork} onPress={addWork} />
        <Button
          size="small"
          icon="add"
          label={texts.addWall}
          onPress={() => runWhenCreated(() => setWallForm({}))}
        />
        {wall && wall.works.length > 0 && <EvenLayoutButton size="small" wall={wall} />}
        <Button
          size="small"
          icon="document-text-outline"
          label={texts.importChecklist}
          onPress={() => runWhenCreated(() => router.navigate(`${path}/import`))}
        />
        <WorkFinder walls={walls} flags={flags} onWorkPress={openWork} />
      </ButtonRow>
      {exhibition && wallForm && (
        <WallFormModal
          exhibition={exhibition}
          wall={wallForm.wall}
          onSaved={(wallId) => {
            setSelectedWallId(wallId);
            setWallForm(null);
          }}
          onDelete={(wallToDelete) => {
            setWallForm(null);
            void deleteWall(wallToDelete);
          }}
          onClose={() => setWallForm(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
