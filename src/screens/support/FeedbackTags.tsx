import {StyleSheet, View} from 'react-native';
import type {ProblemCategory} from '../../../domain/schemas/support';
import {ProblemCategoryChips} from '../../components/forms/ProblemCategoryChips';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';

interface FeedbackTagsProps {
  tags: ProblemCategory[];
  onChange(tags: ProblemCategory[]): void;
}

export function FeedbackTags({tags, onChange}: FeedbackTagsProps) {
  const {t} = useLocale();
  function toggleTag(tag: ProblemCategory) {
    onChange(
      tags.includes(tag) ? tags.filter(other => other !== tag) : [...tags, tag],
    );
  }

  return (
    <View style={styles.field}>
      <View>
        <Text variant="bodyStrong">{t('support.feedback.tagsLabel')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('support.feedback.tagsHint')}
        </Text>
      </View>
      <ProblemCategoryChips
        isSelected={tag => tags.includes(tag)}
        onPress={toggleTag}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
