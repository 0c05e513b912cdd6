import { AppText } from './AppText';

interface FieldLabelProps {
  label: string;
  isOptional?: boolean;
}

export function FieldLabel({ label, isOptional }: FieldLabelProps) {
  return (
    <AppText variant="smallMedium">
      {label}
      {isOptional && (
        <AppText variant="small" color="faint">
          {' optional'}
        </AppText>
      )}
    </AppText>
  );
}
