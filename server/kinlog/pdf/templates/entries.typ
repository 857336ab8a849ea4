// The numbered entries: incidents, messages and calls.

#import "links.typ": link-to-anchor
#import "theme.typ": *
#import "user-text.typ": format-inline, format-paragraphs

#let number-column-width = 13mm
#let label-column-width = 22mm
// A longer entry may continue on the next page. A shorter one moves there whole.
#let max-unbreakable-line-count = 12
#let characters-per-line = 80

#let estimate-line-count(value) = value.len() / characters-per-line + value.matches("\n").len()

#let format-narrative(value, size: 10pt) = if value != "" {
  text(font: serif-fonts, size: size, format-paragraphs(value))
}

#let format-file(file) = par({
  if file.exhibit_number != none {
    let name = "Exhibit " + str(file.exhibit_number)
    link-to-anchor(name, text(weight: "bold", fill: link-colour, name))
    " · "
  }
  format-inline(file.name)
  format-detail(" · " + file.details)
  if file.warning != none {
    linebreak()
    format-warning(file.warning)
  }
  linebreak()
  format-hash(file.sha256)
})

#let format-details(version, documents) = {
  let rows = version.fields.map(field => (field.label, format-inline(field.value)))
  for (label, files) in (("Cites", documents), ("Files", version.files)) {
    if files != () { rows.push((label, files.map(file => format-file(file)).join())) }
  }
  if rows != () {
    block(above: 11pt, grid(
      columns: (label-column-width, 1fr),
      row-gutter: 6.5pt,
      ..for (label, value) in rows { (text(fill: secondary-colour, label), value) }
    ))
  }
}

#let place-number(number) = place(dx: -number-column-width, text(
  weight: "bold",
  fill: heading-colour,
  str(number) + ".",
))

#let format-earlier-version(index, version) = block(above: 8pt, width: 100%, fill: panel-fill, inset: 8pt, radius: 2pt, {
  let name = if index == 0 { "Original version" } else { "Version " + str(index + 1) }
  block(sticky: true, below: 8pt, text(size: 8pt, weight: "bold", name) + format-detail(" · " + version.provenance))
  format-narrative(version.notes, size: 9.5pt)
  format-details(version, ())
  if version.notes == "" and version.fields == () and version.files == () {
    format-detail("Nothing that this report shows differs from the current version.")
  }
})

#let render-incident(data) = {
  let version = data.current_version
  let line-count = estimate-line-count(version.notes) + 2 * (version.files.len() + data.documents.len())
  let severity = box(fill: severity-fills.at(data.severity - 1), radius: 6pt, inset: (x: 6pt), outset: (y: 3.2pt), text(
    size: 7.5pt,
    fill: white,
    data.severity_label,
  ))
  block(
    width: 100%,
    spacing: 13pt,
    inset: (left: number-column-width),
    breakable: line-count > max-unbreakable-line-count or data.earlier_versions != (),
    {
      block(sticky: true, below: 9pt, text(size: 10pt, weight: "bold", {
        place-number(data.number)
        data.occurred_at + h(1fr) + severity + linebreak()
        text(size: 9pt, fill: heading-colour, format-inline(data.category))
      }))
      format-narrative(version.notes)
      format-details(version, data.documents)
      block(above: 9pt, format-detail(version.provenance))
      for (index, earlier-version) in data.earlier_versions.enumerate() {
        format-earlier-version(index, earlier-version)
      }
    },
  )
}

#let get-sender-fill(sender) = {
  sender-fills.at(calc.rem(sender.letter.to-unicode() - "A".to-unicode(), sender-fills.len()))
}

#let format-sender(sender) = strong({
  let letter = text(size: 7.5pt, fill: white, sender.letter)
  box(fill: get-sender-fill(sender), radius: 2pt, inset: (x: 3pt, bottom: 0.5pt), outset: (y: 2.4pt), letter)
  h(5pt) + format-inline(sender.name)
})

#let render-message(data) = {
  let rule-offset = 7pt
  block(
    width: 100%,
    spacing: 14pt,
    inset: (left: number-column-width),
    outset: (left: rule-offset - number-column-width, y: 2pt),
    stroke: (left: 1.5pt + get-sender-fill(data.sender)),
    breakable: estimate-line-count(data.body) > max-unbreakable-line-count,
    {
      block(sticky: true, {
        place-number(data.number)
        format-sender(data.sender) + " " + h(1fr) + box(format-detail(data.sent_at))
      })
      if data.is_call { par(data.body) } else { format-narrative(data.body) }
      for file in data.files { format-file(file) }
      if data.status != "" { par(format-detail(data.status)) }
    },
  )
}

#let render-system-event(data) = block(
  width: 100%,
  spacing: 14pt,
  inset: (left: number-column-width, y: 6pt),
  outset: (left: 8pt - number-column-width, right: 4pt),
  fill: panel-fill,
  breakable: false,
  format-sender(data.sender) + " " + data.description + " " + h(1fr) + box(format-detail(data.occurred_at)),
)
