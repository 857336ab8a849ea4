export type PreviewType = "image" | "video" | "audio" | "pdf" | "none";

export function getPreviewType(mime: string): PreviewType {
  if (mime === "application/pdf") return "pdf";
  const [type] = mime.split("/");
  return type === "image" || type === "video" || type === "audio"
    ? type
    : "none";
}
