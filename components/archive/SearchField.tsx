import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { useLocalization } from "@/lib/i18n/LocalizationContext";

interface SearchFieldProps {
  text: string;
  onChange(text: string): void;
}

export function SearchField({ text, onChange }: SearchFieldProps): ReactElement {
  const { t } = useLocalization();
  return (
    <View className="flex-row items-center gap-2.5 rounded-card bg-card pe-1 ps-4">
      <Icon name="magnify" size={22} color="content-subtle" />
      <TextField
        role="searchbox"
        label={t("archive.search")}
        placeholder={t("archive.search")}
        value={text}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={onChange}
      />
      {text !== "" && (
        <IconButton
          icon="close-circle"
          label={t("archive.clearSearch")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}
