"""The cXML 1.2 adapter."""
