import {formatProblemCategory} from '../../../domain/localization/format';
import {
  type ProblemCategory,
  problemCategorySchema,
} from '../../../domain/schemas/support';
import {Chip} from '../controls/Chip';
import {ChipGroup} from '../controls/ChipGroup';

interface ProblemCategoryChipsProps {
  isSelected(category: ProblemCategory): boolean;
  onPress(category: ProblemCategory): void;
}

export function ProblemCategoryChips({
  isSelected,
  onPress,
}: ProblemCategoryChipsProps) {
  return (
    <ChipGroup>
      {problemCategorySchema.options.map(category => (
        <Chip
          key={category}
          label={formatProblemCategory(category)}
          isSelected={isSelected(category)}
          onPress={() => onPress(category)}
        />
      ))}
    </ChipGroup>
  );
}
