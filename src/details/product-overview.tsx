import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Banner } from "@/components/ui/banner";
import { CATEGORY_ICONS } from "@/components/ui/category-icons";
import { IconLine } from "@/components/ui/icon-line";
import { NOTICE_ICONS } from "@/history/notice-icons";
import type { CategoryKey } from "@/label-format/category";
import type { DetailsContent } from "./details-content";

interface ProductOverviewProps {
  content: DetailsContent;
  category: CategoryKey;
}

/** The warnings and facts between the product's name and its sections. */
export function ProductOverview({ content, category }: ProductOverviewProps) {
  const { t } = useTranslation();

  function formatMatchedTerms(terms: readonly string[]): string | undefined {
    return terms.length > 0 ? `${t("details.matchedTerms")} ${terms.join(", ")}` : undefined;
  }

  return (
    <View style={styles.overview}>
      {content.warnings.map(({ kind, text, matchedTerms }) => (
        <Banner
          key={kind}
          severity="warning"
          icon={NOTICE_ICONS[kind]}
          text={text}
          detail={formatMatchedTerms(matchedTerms)}
        />
      ))}
      <View style={[styles.facts, content.warnings.length > 0 && styles.factsBelowWarning]}>
        <IconLine
          icon={CATEGORY_ICONS[category]}
          text={content.descriptors.map(({ text }) => text).join(", ")}
        />
        {content.infoNotices.map(({ kind, text }) => (
          <IconLine key={kind} icon={NOTICE_ICONS[kind]} text={text} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  factsBelowWarning: { marginTop: theme.spacing.xs },
  facts: { gap: theme.spacing.sm },
  overview: { gap: theme.spacing.md, marginTop: -theme.spacing.md },
}));
