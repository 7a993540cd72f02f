import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { CellGroup } from '@/src/components/primitives/CellGroup';
import { ListRow } from '@/src/components/primitives/ListRow';
import { usePacks } from '@/src/hooks/useLibrary';

type Props = { version: string };

export function CreditsGroup({ version }: Props): ReactElement {
  const packs = usePacks();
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
