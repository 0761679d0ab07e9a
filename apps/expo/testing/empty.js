// Stands in for style sheets, which Jest cannot compile, and for what the bundles leave out.
