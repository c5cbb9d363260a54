import Star from 'lucide-react-native/icons/star';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {FieldError} from '../../components/forms/FieldError';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, spacing} from '../../constants/theme';

const STAR_SIZE = 40;
const RATINGS = [1, 2, 3, 4, 5];
const CAPTION_NAMES = [
  'oneStar',
  'twoStars',
  'threeStars',
  'fourStars',
  'fiveStars',
] as const;

interface StarRatingProps {
  /** 0 until a rating is chosen. */
  value: number;
  error?: string;
  onChange(value: number): void;
}

export function StarRating({value, error, onChange}: StarRatingProps) {
  const {t} = useLocale();
  const captionName = CAPTION_NAMES[value - 1] ?? 'none';

  return (
    <View style={styles.rating}>
      <View
        role="radiogroup"
        aria-label={t('support.feedback.rating.label')}
        style={styles.stars}>
        {RATINGS.map(rating => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('support.feedback.starCount', {count: rating})}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            style={styles.star}>
            <Star
              size={STAR_SIZE}
              strokeWidth={1.5}
              color={rating <= value ? colors.primary : colors.textSecondary}
              fill={rating <= value ? colors.primary : 'none'}
            />
          </Touchable>
        ))}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="bodyStrong" color="textSecondary">
          {t(`support.feedback.rating.${captionName}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rating: {alignItems: 'center', gap: spacing.xs},
  stars: {flexDirection: 'row', gap: spacing.xs},
  star: {padding: spacing.xs},
});
