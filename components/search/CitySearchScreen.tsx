import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useLocationPermission } from '@/hooks/location/use-location-permission';
import { useLocationTracking } from '@/hooks/location/use-location-tracking';
import { isSearchable } from '@/hooks/search/use-city-search-query';
import { useCitySelection } from '@/hooks/search/use-city-selection';
import { limits } from '@/libs/api/generated/limits';
import { getErrorMessage } from '@/libs/i18n/error-message';
import { strings } from '@/libs/i18n/strings';

import { CityResults } from './CityResults';
import { RecentCities } from './RecentCities';
import { SearchAccessPrompt } from './SearchAccessPrompt';

export function CitySearchScreen() {
  const [text, setText] = useState('');
  const selection = useCitySelection();
  const isGuest = useCurrentUser() === null;
  const { permission, isGranted } = useLocationPermission();
  useLocationTracking();

  if (isGuest && permission && !isGranted) return <SearchAccessPrompt />;

  const clearButton = (
    <IconButton plain icon="close" label={strings.common.clear} onPress={() => setText('')} />
  );
  return (
    <Screen>
      <ScreenHeader>
        <Field
          hideLabel
          icon="search"
          label={strings.search.label}
          placeholder={strings.search.label}
          value={text}
          onChangeText={setText}
          maxLength={limits.maxCityQueryLength}
          trailing={text.length > 0 && clearButton}
          autoFocus
          autoCorrect={false}
          autoCapitalize="words"
          enterKeyHint="search"
        />
      </ScreenHeader>
      <ScrollBody>
        {selection.failure && (
          <Notice
            tone="error"
            message={getErrorMessage(selection.failure.error)}
            actions={[{ label: strings.common.retry, onPress: selection.failure.retry }]}
          />
        )}
        <View style={styles.content}>
          {isSearchable(text) ? (
            <CityResults text={text} selection={selection} />
          ) : (
            <RecentCities selection={selection} />
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}

// This view does not grow, so an empty state stays at the top and clear of the keyboard.
const styles = StyleSheet.create({ content: { gap: spacing.lg } });
