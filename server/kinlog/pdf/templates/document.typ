// One part of a report or a transcript. blocks.py defines the data.

#import "entries.typ": render-incident, render-message, render-system-event
#import "sections.typ": *
#import "theme.typ": *
#import "user-text.typ": format-inline

#let (setup, blocks, is_first_part, is_single_part) = json(sys.inputs.data_name)

#let header = context if not (is_first_part and here().page() == 1) {
  text(size: footer-size, fill: secondary-colour, strong(setup.title) + h(1fr) + format-inline(setup.running_header))
}

#let footer = {
  // A part does not know the page count, so page-numbers.typ numbers a document of several parts.
  if is_single_part { place-page-number() }
  block(width: 100%, stroke: (top: hairline), inset: (top: 7pt), text(size: footer-size, fill: secondary-colour)[
    Kinlog is not a law firm and gives no legal advice. Generated #setup.generated_at. \
    Verify this file at #setup.verification_url
  ])
}

#set document(title: setup.title)
#set page(paper: setup.paper, header: header, footer: footer, ..page-geometry)
#set text(font: sans-fonts, size: 9pt, fill: text-colour, lang: "en", overhang: false)
#set par(leading: 0.68em, spacing: 0.78em)
#show heading: it => block(
  width: 100%,
  above: 24pt,
  below: 14pt,
  sticky: true,
  inset: (bottom: 7pt),
  stroke: (bottom: 1pt + heading-colour),
  text(font: serif-fonts, size: 14pt, fill: heading-colour, it.body),
)

#let renderers = (
  TitleBlock: render-title,
  HeadingBlock: render-heading,
  FieldsBlock: render-fields,
  TableBlock: render-table,
  NotesBlock: render-notes,
  IndexBlock: render-index,
  IncidentBlock: render-incident,
  MessageBlock: render-message,
  SystemEventBlock: render-system-event,
  ExhibitPageBlock: render-exhibit-page,
)

#let previous-type = "HeadingBlock"
#for data in blocks {
  let types = (previous-type, data.type)
  if "IncidentBlock" in types and "HeadingBlock" not in types { line(length: 100%, stroke: hairline) }
  renderers.at(data.type)(data)
  previous-type = data.type
}
