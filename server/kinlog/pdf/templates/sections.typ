// Titles, tables, explanatory notes, indexes and exhibit pages.

#import "links.typ": format-page-number, link-to-anchor
#import "theme.typ": *
#import "user-text.typ": format-inline

#let caption-spacing = 17pt
#let page-column-width = 14mm

#let format-caption(caption) = block(above: caption-spacing, below: 8pt, sticky: true, text(
  size: 10pt,
  weight: "bold",
  fill: heading-colour,
  caption,
))

#let render-title(data) = {
  show heading: it => block(below: 14pt, text(font: serif-fonts, size: 24pt, fill: heading-colour, it.body))
  block(below: 16pt, text(size: 10pt, weight: "bold", fill: link-colour, "Kinlog"))
  heading(data.title)
  block(below: 16pt, text(font: serif-fonts, size: 13pt, fill: secondary-colour, format-inline(data.subtitle)))
}

#let render-heading(data) = {
  if data.starts_page { pagebreak(weak: true) }
  [#heading(data.title)#label(data.title)]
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
    (text(fill: secondary-colour, field.label), value)
  }
))

#let format-table(column-titles, ..arguments) = text(size: 8.5pt, table(
  inset: (x: 4pt, y: 4.5pt),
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
    ..for (index, row) in data.rows.enumerate() {
      let weight = if index in data.bold_row_indexes { "bold" } else { "regular" }
      row.map(value => table.cell(breakable: false, text(weight: weight, format-inline(value))))
    },
  )
}

#let render-notes(data) = {
  format-caption(data.caption)
  set text(size: 8.5pt, fill: secondary-colour)
  list(spacing: 8pt, ..data.paragraphs.map(paragraph => paragraph.replace("'", "’")))
}

// Moves `body` whole to the next page, unless it would nearly fill one.
#let keep-together(body) = layout(area => {
  block(breakable: measure(body, width: area.width).height > 0.8 * area.height, body)
})

#let render-index(data) = block(above: caption-spacing, keep-together({
  if data.caption != "" { format-caption(data.caption) }
  format-table(
    (..data.column_titles, "Page"),
    columns: (..data.column_widths.map(width => width * 1fr), page-column-width),
    align: (x, _) => if x == data.column_titles.len() { right } else { left },
    ..for (anchor, ..values) in data.rows {
      (link-to-anchor(anchor, text(fill: link-colour, anchor)), ..values.map(format-inline), format-page-number(anchor))
    },
  )
}))

#let render-exhibit-page(data) = {
  let name = "Exhibit " + str(data.exhibit_number)
  let printed-name = text(font: serif-fonts, size: 14pt, weight: "bold", fill: heading-colour, name)
  let bookmark-title = name + ": " + data.title.replace("\n", " ")
  show heading: printed-name
  let caption = grid(
    columns: (auto, 1fr),
    column-gutter: 16pt,
    if data.is_first_page [#heading(bookmark-title)#label(name)] else { printed-name },
    {
      par(strong(format-inline(data.title)))
      par(format-detail(data.details))
      if data.warning != none { par(format-warning(data.warning)) }
      par(format-hash(data.sha256))
    },
  )
  let source = image.with(data.source_name, page: data.source_page_number, alt: name)
  // The inset keeps the picture from covering the border.
  let inset = 1.5pt
  pagebreak(weak: true)
  block(below: 12pt, caption)
  block(width: 100%, height: 1fr, layout(area => {
    let picture = fit-image(source, area.width - 2 * inset, area.height - 2 * inset)
    align(center, block(stroke: hairline, inset: inset, picture))
  }))
}
