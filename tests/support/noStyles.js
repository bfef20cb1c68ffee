// Stands in for the Tailwind sheet, which only Metro can compile.
