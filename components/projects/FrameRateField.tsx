import type {ReactNode} from 'react';
import {type Fps, FPS_VALUES} from '../../models';
import {formatFrameRate} from '../../services/timecode';
import {Field} from '../generic/Field';
import {Select} from '../generic/Select';

const OPTIONS = FPS_VALUES.map(fps => ({value: fps, label: formatFrameRate(`${fps}`)}));

interface FrameRateFieldProps {
  label: string;
  hint?: string;
  isInverse?: boolean;
  value: Fps;
  onChange(fps: Fps): void;
}

export function FrameRateField({value, onChange, ...fieldProps}: FrameRateFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Select label={fieldProps.label} options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
