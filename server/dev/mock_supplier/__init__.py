"""A supplier with a cXML shop, an OCI shop, and a page that confirms and ships received orders."""
