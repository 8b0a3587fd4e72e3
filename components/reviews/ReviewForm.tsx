import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { Title, TitleItalic } from '@/components/ui/Title';
import { spacing } from '@/constants/theme';
import { useReviewForm } from '@/hooks/reviews/use-review-form';
import type { ReviewSubject } from '@/hooks/reviews/use-review-subject';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useVisitDescription } from '@/hooks/visits/use-visit-description';
import { strings } from '@/libs/i18n/strings';
import {
  countReviewCharacters,
  limitReviewEdit,
  MAX_REVIEW_LENGTH,
} from '@/libs/reviews/review-text';

import { ThumbChoice } from './ThumbChoice';

const texts = strings.reviews;

export function ReviewForm({ subject }: { subject: ReviewSubject }) {
  const { arrivedAt, exhibition, review } = subject.entry;
  const { before, after } = texts.question;
  const visitDescription = useVisitDescription(arrivedAt);
  const { control, saveReview, deleteReview } = useReviewForm(subject);
  const thumb = useController({ control, name: 'thumb', rules: { required: texts.thumbRequired } });
  const { field: text } = useController({ control, name: 'text' });
  const thumbError = thumb.fieldState.error?.message;
  useAnnouncement(thumbError);

  return (
    <>
      <ScrollBody>
        <Notice tone="success" message={visitDescription} />
        <View style={styles.question}>
          <Title variant="title" role="heading" text={before + exhibition.title + after}>
            {before}
            <TitleItalic>{exhibition.title}</TitleItalic>
            {after}
          </Title>
          <ThumbChoice
            value={thumb.field.value}
            onChange={thumb.field.onChange}
            hasError={Boolean(thumbError)}
          />
        </View>
        <Field
          multiline
          label={texts.textLabel}
          hint={texts.textHint}
          counter={texts.counter(countReviewCharacters(text.value), MAX_REVIEW_LENGTH)}
          value={text.value}
          // TextInput's maxLength counts UTF-16 units, which would refuse a 500th character that is an emoji.
          onChangeText={(nextText) => text.onChange(limitReviewEdit(text.value, nextText))}
        />
        {review && (
          <Button
            variant="destructive"
            icon="trash-outline"
            label={texts.delete}
            onPress={() => void deleteReview()}
          />
        )}
      </ScrollBody>
      <ActionBar>
        {/* Here, not under the thumbs, which the keyboard may have pushed off the screen. */}
        {Boolean(thumbError) && (
          <Text variant="small" color="error" centered>
            {thumbError}
          </Text>
        )}
        <Button
          variant="primary"
          size="large"
          label={texts.save}
          onPress={() => void saveReview()}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ question: { gap: spacing.sm } });
