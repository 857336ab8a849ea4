// Titles, tables, explanatory notes and exhibit pages.

#import "theme.typ": *
#import "user-text.typ": format-inline

#let format-caption(caption) = block(above: 20pt, below: 8pt, sticky: true, text(
  size: 10pt,
  weight: "bold",
  fill: heading-ink,
  caption,
))

#let render-title(data) = {
  show heading: it => block(below: 14pt, text(font: serif-fonts, size: 28pt, fill: heading-ink, it.body))
  block(below: 16pt, text(size: 10pt, weight: "bold", fill: link-ink, "Kinlog"))
  heading(data.title)
  block(below: 20pt, text(font: serif-fonts, size: 13pt, fill: secondary-ink, format-inline(data.subtitle)))
}

#let render-heading(data) = {
  if data.starts_page { pagebreak(weak: true) }
  heading(data.title)
}

#let render-fields(data) = block(above: 16pt, breakable: false, stroke: (y: hairline), inset: (y: 12pt), grid(
  columns: (30mm, 1fr),
  row-gutter: 8pt,
  ..for field in data.fields {
    let value = if field.is_monospace {
      text(font: monospace-font, size: 8.5pt, field.value)
    } else {
      format-inline(field.value)
    }
    (text(fill: secondary-ink, field.label), value)
  }
))

#let format-table(column-titles, ..arguments) = text(size: 8.5pt, table(
  inset: (x: 4pt, y: 5.5pt),
  stroke: (_, _) => (bottom: hairline),
  fill: (_, y) => if y == 0 { panel-fill },
  table.header(..column-titles.map(title => text(size: 7.5pt, weight: "bold", title))),
  ..arguments,
))

#let render-table(data) = {
  if data.caption != "" { format-caption(data.caption) }
  format-table(
    data.column_titles,
    columns: data.column_widths.map(width => width * 1fr),
    align: (x, _) => if data.is_numeric and x > 0 { right } else { left },
    ..data.rows.flatten().map(value => table.cell(breakable: false, format-inline(value))),
    ..data.total_row.map(strong),
  )
}

#let render-notes(data) = {
  format-caption(data.caption)
  set text(size: 8.5pt, fill: secondary-ink)
  list(spacing: 8pt, ..data.paragraphs.map(paragraph => paragraph.replace("'", "’")))
}

#let get-exhibit-label(number) = label("exhibit-" + str(number))

#let render-exhibit-index(data, has-links: false) = format-table(
  ("Exhibit", "File", "Cited in", if has-links { "Page" } else { "" }),
  columns: (auto, 5fr, 2fr, auto),
  align: (left, left, left, right),
  ..for (number, values) in data.rows.enumerate(start: 1) {
    let target = get-exhibit-label(number)
    (strong(str(number)), ..values.map(format-inline), if has-links { link(target, context locate(target).page()) })
  },
)

#let render-exhibit-page(data) = {
  let name = "Exhibit " + str(data.exhibit_number)
  let format-name(body) = text(font: serif-fonts, size: 14pt, weight: "bold", fill: heading-ink, body)
  show heading: it => format-name(it.body)
  let caption = grid(
    columns: (auto, 1fr),
    column-gutter: 16pt,
    if data.is_first_page [#heading(name)#get-exhibit-label(data.exhibit_number)] else { format-name(name) },
    {
      par(strong(format-inline(data.title)))
      par(format-detail(data.details))
      par(format-hash(data.sha256))
    },
  )
  let source = image.with(data.source_name, page: data.source_page_number, alt: name)
  pagebreak(weak: true)
  block(below: 12pt, caption)
  block(width: 100%, height: 1fr, layout(area => {
    let size = measure(source())
    let scale = calc.min(area.width / size.width, area.height / size.height)
    align(center, block(stroke: hairline, source(width: size.width * scale, height: size.height * scale)))
  }))
}
