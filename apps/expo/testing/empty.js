// Stands in for style sheets, which Metro compiles and Jest cannot.
