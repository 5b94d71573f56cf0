import type {ReactNode} from 'react';
import type {ChoiceProps} from '../generic/ChoiceGroup';
import {ValueRow} from '../generic/Rows';
import {Select} from '../generic/Select';

export function SelectRow<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  return (
    <ValueRow label={props.label}>
      <Select appearance="inline" {...props} />
    </ValueRow>
  );
}
