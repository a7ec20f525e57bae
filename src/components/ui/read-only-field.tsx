import { Icon } from './icon';
import { TextField } from './text-field';

export function ReadOnlyField(props: { label: string; value: string; hint?: string }) {
  return <TextField {...props} readOnly trailing={<Icon name="lock" size={18} color="muted" />} />;
}
