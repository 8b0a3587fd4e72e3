import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { strings } from '@/libs/i18n/strings';
import { filterByQuery } from '@/libs/text/text-search';

import { PickerModal } from './PickerModal';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const texts = strings.editorExhibition.form;

export interface SelectOption {
  value: string;
  label: string;
  description?: string;
}

interface OptionPickerProps {
  title: string;
  options: readonly SelectOption[];
  value?: string;
  onSelect: (value: string, label: string) => void;
  onClose: () => void;
}

export function OptionPicker({ title, options, value, onSelect, onClose }: OptionPickerProps) {
  const [query, setQuery] = useState('');
  const matches = filterByQuery(options, query, ({ label, description }) => [label, description]);

  return (
    <PickerModal title={title} onClose={onClose}>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <Field
          hideLabel
          icon="search"
          label={texts.search}
          placeholder={texts.search}
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <Card style={styles.list}>
        <FlatList
          ItemSeparatorComponent={Divider}
          data={matches}
          keyExtractor={(option) => option.value}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <Text color="textSecondary" style={styles.empty}>
              {texts.noMatches}
            </Text>
          }
          renderItem={({ item }) => (
            <ListRow
              title={item.label}
              subtitle={item.description}
              accessibilityLabel={item.value === value ? texts.selected(item.label) : undefined}
              trailing={item.value === value && <Icon name="checkmark" color="accentText" />}
              onPress={() => {
                onSelect(item.value, item.label);
                onClose();
              }}
            />
          )}
        />
      </Card>
    </PickerModal>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1 }, empty: { padding: spacing.sm } });
