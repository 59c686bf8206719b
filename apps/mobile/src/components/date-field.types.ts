import type { FieldProps } from './field';

/** Days are `YYYY-MM-DD`, in no time zone. */
export interface DateFieldProps extends FieldProps {
  value: string | undefined;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
}
