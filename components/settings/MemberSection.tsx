import { useRouter } from 'expo-router';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useContactSupport } from '@/hooks/account/use-contact-support';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

export function MemberSection({ user }: { user: Schemas['User'] }) {
  const { settings: texts, account } = strings;
  const router = useRouter();
  const contactSupport = useContactSupport();
  const venueCount = user.editorVenueIds.length;

  return (
    <Section label={texts.account}>
      <ListGroup>
        <ListRow icon="person-outline" title={user.email} subtitle={texts.signedIn} />
        <ListRow
          icon={user.mfaEnabled ? 'shield-checkmark-outline' : 'shield-outline'}
          title={account.security.title}
          subtitle={account.security.status(user.mfaEnabled)}
          onPress={() => router.push('/account/security')}
        />
        {venueCount > 0 ? (
          <ListRow
            icon="easel-outline"
            title={texts.editor}
            subtitle={texts.editorSubtitle(venueCount)}
            onPress={() => router.push('/editor')}
          />
        ) : (
          <ListRow
            icon="easel-outline"
            title={texts.listGallery}
            subtitle={texts.listGallerySubtitle}
            onPress={() => contactSupport(texts.listGalleryMailSubject)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
