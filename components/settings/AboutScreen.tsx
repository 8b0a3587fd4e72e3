import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useShowToast } from '@/hooks/ui/use-overlays';
import { useAppServices } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';
import { pinImages } from '@/libs/map/pin-images';

export function AboutScreen() {
  const texts = strings.settings.about;
  const { system } = useAppServices().adapters;
  const showToast = useShowToast();
  const version = Constants.expoConfig?.version;

  return (
    <ScrollScreen title={texts.title}>
      <View style={styles.heading}>
        <Image
          aria-hidden
          source={pinImages['venue-selected']}
          contentFit="contain"
          style={styles.mark}
        />
        <Text variant="display" role="heading">
          {strings.common.appName}
        </Text>
        <Text color="textSecondary" centered>
          {texts.tagline}
        </Text>
      </View>
      <Section label={texts.storedLabel}>
        <ListGroup>
          {texts.stored.map(({ title, text }) => (
            <ListRow key={title} title={title} subtitle={text} />
          ))}
        </ListGroup>
      </Section>
      <Section label={texts.creditsLabel}>
        <ListGroup>
          {texts.credits.map(({ title, text, url }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={text}
              trailing={<Icon name="open-outline" size={sizes.iconSmall} color="textSecondary" />}
              onPress={() => system.openUrl(url).catch(() => showToast(texts.linkFailed(url)))}
            />
          ))}
        </ListGroup>
      </Section>
      {version ? (
        <Text variant="caption" color="textSecondary" centered>
          {texts.version(version)}
        </Text>
      ) : null}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xxs },
  mark: { width: sizes.buttonLarge, height: sizes.buttonLarge },
});
