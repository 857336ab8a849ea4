import type { UseQueryResult } from "@tanstack/react-query";

import type { FileGalleryContent } from "@/components/files/FileGallery";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useFileGallery } from "@/hooks/files/useFileGallery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import {
  findRevisionDetail,
  type RevisionDetail,
} from "@/services/incidents/incidentDetail";

type IncidentRevisionState = {
  query: UseQueryResult<RevisionDetail | null>;
  gallery: FileGalleryContent;
  handleBack: () => void;
};

export function useIncidentRevision(
  incidentId: string,
  revisionId: string,
): IncidentRevisionState {
  const navigation = useAppNavigation();
  const query = useLocalQuery(
    ["incidentRevision", incidentId, revisionId],
    (database) => findRevisionDetail(database, incidentId, revisionId),
  );
  const gallery = useFileGallery(query.data?.files ?? []);
  return { query, gallery, handleBack: navigation.goBack };
}
