import type { ReactElement } from 'react';

import { PillGroup, TogglePill } from '../../components/TogglePill';
import { useAvoidToggle } from '../../hooks/avoid';
import type { AvoidOption } from '../../types/avoid';

interface Props {
  title: string;
  options: AvoidOption[];
}

export function AvoidPills({ title, options }: Props): ReactElement {
  return (
    <PillGroup title={title}>
      {options.map((option) => (
        <AvoidPill key={option.list + option.key} option={option} />
      ))}
    </PillGroup>
  );
}

function AvoidPill({ option }: { option: AvoidOption }): ReactElement {
  const { isAvoided, toggle } = useAvoidToggle(option);
  return <TogglePill label={option.name} icon="hand-left" isOn={isAvoided} onToggle={toggle} />;
}
