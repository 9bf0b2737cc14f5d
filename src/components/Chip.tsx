import type { ReactElement } from 'react';
import { Button } from './Button';
import type { Icon } from './icons';
import type { TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: Icon;
  isSelected: boolean;
}

/** One of a row of filters. Its parent has the role `radiogroup`. */
export function Chip({ isSelected, ...buttonProps }: ChipProps): ReactElement {
  return (
    <Button
      {...buttonProps}
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'primary' : 'secondary'}
      size="small"
    />
  );
}
