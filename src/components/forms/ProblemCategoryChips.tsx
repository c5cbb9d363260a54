import {formatProblemCategory} from '../../../domain/localization/format';
import {
  type ProblemCategory,
  problemCategorySchema,
} from '../../../domain/schemas/support';
import {Chip} from '../controls/Chip';
import {ChipGroup} from '../controls/ChipGroup';
import {useLocale} from '../useLocale';

interface ProblemCategoryChipsProps {
  isSelected(category: ProblemCategory): boolean;
  onPress(category: ProblemCategory): void;
}

export function ProblemCategoryChips({
  isSelected,
  onPress,
}: ProblemCategoryChipsProps) {
  const locale = useLocale();
  return (
    <ChipGroup>
      {problemCategorySchema.options.map(category => (
        <Chip
          key={category}
          label={formatProblemCategory(locale, category)}
          isSelected={isSelected(category)}
          onPress={() => onPress(category)}
        />
      ))}
    </ChipGroup>
  );
}
