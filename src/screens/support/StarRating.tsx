import Star from 'lucide-react-native/icons/star';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {FieldError} from '../../components/forms/FieldError';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, spacing} from '../../constants/theme';

const STAR_SIZE = 40;
const RATINGS = [1, 2, 3, 4, 5];
/** Indexed by rating. */
const CAPTIONS = ['Tap to rate', 'Bad', 'Not great', 'Okay', 'Good', 'Great'];

interface StarRatingProps {
  /** 0 until a rating is chosen. */
  value: number;
  error?: string;
  onChange(value: number): void;
}

export function StarRating({value, error, onChange}: StarRatingProps) {
  const {t} = useLocale();
  return (
    <View style={styles.rating}>
      <View role="radiogroup" aria-label="Rating" style={styles.stars}>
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
          {CAPTIONS[value]}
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
