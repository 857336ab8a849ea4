import type { ReactNode } from "react";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { QueryContent } from "@/components/QueryContent";
import { ActionBar } from "@/components/reports/ActionBar";
import { PeriodSection } from "@/components/reports/PeriodSection";
import {
  ContentSection,
  FilterSection,
  PrivacySection,
} from "@/components/reports/ReportSections";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { useReportForm } from "@/hooks/reports/useReportForm";

export function ReportsScreen(): ReactNode {
  const {
    query,
    values,
    isOnline,
    isCreating,
    handleChange,
    handleCreate,
    handleEarlierReports,
    handleBack,
  } = useReportForm();
  return (
    <Screen
      hasGradient
      title="Reports"
      onBack={handleBack}
      actions={
        <IconButton
          icon="history"
          label="Earlier reports"
          onPress={handleEarlierReports}
        />
      }
    >
      <QueryContent query={query}>
        {({ summary, ...choices }) => (
          <>
            <ScrollContent>
              {!isOnline && (
                <OfflineBanner message="Reports need a connection." />
              )}
              <PeriodSection
                value={values.dateRange}
                onChange={(dateRange) => handleChange({ dateRange })}
              />
              <FilterSection
                choices={choices}
                values={values}
                onChange={handleChange}
              />
              <ContentSection
                choices={choices}
                values={values}
                onChange={handleChange}
              />
              <PrivacySection values={values} onChange={handleChange} />
            </ScrollContent>
            <ActionBar
              status={
                isCreating
                  ? "Backing up your records first…"
                  : summary.description
              }
            >
              <Button
                label="Preview report"
                icon="file-document-outline"
                isDisabled={!isOnline || !summary.canCreate}
                isLoading={isCreating}
                onPress={handleCreate}
              />
            </ActionBar>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
