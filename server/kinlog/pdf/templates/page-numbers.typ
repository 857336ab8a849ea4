// Transparent pages that hold only "Page x of y".

#import "theme.typ": page-geometry, place-page-number

#let (paper, page_count) = json(sys.inputs.data_name)

#set page(paper: paper, footer: place-page-number(), ..page-geometry)
#for _ in range(page_count - 1) { pagebreak() }
