import type { ReactElement } from "react";
import { Button, ScrollView } from "react-native";

import { SCENARIOS } from "./scenarios";

export function ScenarioPicker({ onSelect }: { onSelect(name: string): void }): ReactElement {
  return (
    <ScrollView contentContainerStyle={{ gap: 8, padding: 24, paddingTop: 72 }}>
      {Object.keys(SCENARIOS).map((name) => (
        <Button key={name} title={name} onPress={() => onSelect(name)} />
      ))}
    </ScrollView>
  );
}
