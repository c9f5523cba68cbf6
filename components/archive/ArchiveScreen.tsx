import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback, useState } from "react";
import { FlatList, View } from "react-native";
import { useStore } from "zustand";

import { openTab } from "@/components/shell/openTab";
import { Screen, ScreenTitle } from "@/components/shell/Screen";
import { Snackbar } from "@/components/shell/Snackbar";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { LoadingIndicator, StatusMessage } from "@/components/ui/StatusMessage";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";
import { type ArchiveDate, describeArchiveDate } from "@/lib/i18n/describeArchiveDate";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { loadNextArchivePage, refreshArchive, searchArchive } from "@/lib/state/archiveActions";
import { useAppState } from "@/lib/state/contexts";
import type { ArchiveEntry } from "@/lib/state/types";

import { ArchiveRow } from "./ArchiveRow";
import { SearchField } from "./SearchField";

function ArchiveList({ now }: { now: Date }): ReactElement {
  const app = useAppState();
  const localization = useLocalization();
  const { listWidth } = useScreenLayout();
  const entries = useStore(app.archive, (archive) => archive.entries);
  const hasMore = useStore(app.archive, (archive) => archive.hasMore);
  const [swipedSessionId, setSwipedSessionId] = useState<string | null>(null);
  const describeDate = (entry: ArchiveEntry): ArchiveDate =>
    describeArchiveDate(localization, new Date(entry.session.updatedAt), now);

  return (
    <FlatList
      testID="archive"
      data={entries}
      keyExtractor={(entry) => entry.session.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      windowSize={7}
      onEndReached={() => loadNextArchivePage(app)}
      onScrollBeginDrag={() => setSwipedSessionId(null)}
      ListFooterComponent={hasMore ? <LoadingIndicator /> : undefined}
      renderItem={({ item: entry, index }) => {
        const { heading, text } = describeDate(entry);
        const previousEntry = entries[index - 1];
        const startsSection = !previousEntry || describeDate(previousEntry).heading !== heading;
        return (
          <View className="pb-2.5">
            {startsSection && <SectionLabel label={heading} />}
            <ArchiveRow
              entry={entry}
              dateText={text}
              width={listWidth}
              isSwipeOpen={swipedSessionId === entry.session.id}
              onSwipeOpenChange={(isOpen) => setSwipedSessionId(isOpen ? entry.session.id : null)}
            />
          </View>
        );
      }}
    />
  );
}

function ArchiveContent({ now }: { now: Date }): ReactElement {
  const app = useAppState();
  const { t } = useLocalization();
  const { entries, status, savedSessionCount, searchText } = useStore(app.archive);

  if (status === "failed") {
    return (
      <StatusMessage
        isError
        icon="alert-circle-outline"
        title={t("archive.readFailed")}
        message={t("archive.readFailedMessage")}
      >
        <Button label={t("common.tryAgain")} onPress={() => refreshArchive(app)} />
      </StatusMessage>
    );
  }
  if (entries.length > 0) return <ArchiveList now={now} />;
  if (status === "loading") return <LoadingIndicator />;
  if (savedSessionCount > 0) {
    return (
      <StatusMessage
        icon="magnify"
        title={t("archive.noMatchTitle")}
        message={t("archive.noMatchMessage", { searchText: searchText.trim() })}
      />
    );
  }
  return (
    <StatusMessage icon="archive-outline" message={t("archive.empty")}>
      <Button variant="tinted" label={t("failure.goToCalculator")} onPress={() => openTab("/")} />
    </StatusMessage>
  );
}

export function ArchiveScreen(): ReactElement {
  const app = useAppState();
  const { t } = useLocalization();
  const { isCompact } = useScreenLayout();
  const searchText = useStore(app.archive, (archive) => archive.searchText);
  const count = useStore(app.archive, (archive) => archive.savedSessionCount);
  const [now, setNow] = useState(() => new Date());

  useFocusEffect(
    useCallback(() => {
      setNow(new Date());
      void refreshArchive(app);
    }, [app]),
  );

  return (
    <Screen avoidsKeyboard>
      <View className={isCompact ? "flex-row flex-wrap items-baseline gap-x-3 pb-2" : "pb-4"}>
        <ScreenTitle title={t("tabs.archive")} />
        {count > 0 && (
          <AppText color="content-subtle" maxScale={1.3}>
            {t("archive.sessionCount", { count })}
          </AppText>
        )}
      </View>
      {(count > 0 || searchText !== "") && (
        <SearchField
          text={searchText}
          onChange={(text) => searchArchive(app, text, t("tape.untitled"))}
        />
      )}
      <View className="flex-1">
        <ArchiveContent now={now} />
        <Snackbar edge="bottom" />
      </View>
    </Screen>
  );
}
