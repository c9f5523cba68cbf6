import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";

import type { InputKey } from "@/lib/calculator/input/types";

import { AngleUnitKey } from "./AngleUnitKey";
import { CharacterKey } from "./CharacterKey";
import type { KeyTrigger } from "./Key";
import { KeyRow } from "./KeyRow";

const ROWS: readonly (readonly (InputKey | "angleUnit")[])[] = [
  ["sin", "cos", "tan", "ln", "log", "pi", "e"],
  ["asin", "acos", "atan", "exp", "powerOfTen", "factorial", "reciprocal"],
  ["square", "power", "sqrt", "root", "exponent", "angleUnit"],
];

/** The same keys in rows of six columns, where seven would be narrower than a touch target. */
const NARROW_ROWS: typeof ROWS = [
  ["sin", "cos", "tan", "pi", "angleUnit"],
  ["square", "power", "sqrt", "root", "reciprocal"],
  ["ln", "log", "exp", "powerOfTen", "e"],
  ["asin", "acos", "atan", "factorial", "exponent"],
];
const MIN_TOUCH_TARGET = 44;

function renderRows(rows: typeof ROWS, trigger: KeyTrigger, width: number): ReactElement[] {
  return rows.map((row) => (
    <KeyRow key={row[0]} width={width}>
      {row.map((name) =>
        name === "angleUnit" ? (
          <AngleUnitKey key={name} trigger={trigger} />
        ) : (
          <CharacterKey key={name} isSmall inputKey={name} trigger={trigger} />
        ),
      )}
    </KeyRow>
  ));
}

/** The rows as pages. These keys act on release, so that a touch can start a scroll. */
function PagedRows({ rows, width }: { rows: typeof ROWS; width: number }): ReactElement {
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {renderRows(rows, "release", width)}
      </ScrollView>
      <View className="h-1 flex-row justify-center gap-1">
        {rows.map((row, index) => (
          <View
            key={row[0]}
            className={`h-[3px] w-4 rounded-full ${index === pageIndex ? "bg-accent" : "bg-track"}`}
          />
        ))}
      </View>
    </View>
  );
}

export function ScientificKeys({
  isPaged,
  width,
}: {
  isPaged: boolean;
  width: number;
}): ReactElement {
  const isNarrow = width < 7 * MIN_TOUCH_TARGET;
  if (isPaged || isNarrow) return <PagedRows rows={isNarrow ? NARROW_ROWS : ROWS} width={width} />;
  return <>{renderRows(ROWS, "pressIn", width)}</>;
}
