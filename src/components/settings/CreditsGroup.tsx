import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CellGroup } from '@/src/components/primitives/CellGroup';
import { ListRow } from '@/src/components/primitives/ListRow';
import { useApp } from '@/src/hooks/useApp';

type Props = { version: string };

export function CreditsGroup({ version }: Props): ReactElement {
  const packs = useStore(useApp().packs, ({ records }) => records);
  const storePacks = [...packs.values()].filter(({ origin }) => origin === 'store');

  return (
    <CellGroup title="Credits" footer={`Wubsmith ${version}`}>
      <ListRow title="Built-in sounds" subtitle="Original work by Wubsmith" />
      <ListRow title="Voices" subtitle="Spoken by Flite, from Carnegie Mellon University" />
      {storePacks.map(({ id, name, credit, licence }) => (
        <ListRow key={id} title={name} subtitle={compact([credit, licence]).join(' · ')} />
      ))}
      <ListRow title="Built with" subtitle="Expo, React Native and React Native Audio API" />
    </CellGroup>
  );
}
